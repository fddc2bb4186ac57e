const { createHash } = require('node:crypto');

// jest-expo's transformer gives every asset the id 1. Stand-ins tell models apart by their ids.
module.exports = {
  process(_source, filePath) {
    const assetId = createHash('sha256').update(filePath).digest().readUInt32BE();
    return { code: `module.exports = ${assetId};` };
  },
};
