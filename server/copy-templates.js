const { cpSync } = require('node:fs');

cpSync('src/mail/templates', 'dist/server/src/mail/templates', {
  recursive: true,
});
