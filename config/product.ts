/** The non-consumable product in App Store Connect. */
export const PRO_PRODUCT_ID = 'com.roomtack.app.pro';
