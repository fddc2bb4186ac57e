export const PRO_UNLOCKED_MESSAGE = 'Roomtack Pro is unlocked';

export const STORE_UNAVAILABLE_MESSAGE = {
  title: 'Store unavailable, try later',
  detail: 'Purchases need an iPhone or iPad with an internet connection.',
};
