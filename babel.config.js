const path = require('node:path');

const isHttpsUrl = value =>
  /^https:\/\/[^\s?#]+$/.test(value) && URL.canParse(value);

/** Checks the address that react-native-dotenv inlined, whichever file it came from. */
const requireHttpsApiUrl = () => ({
  visitor: {
    VariableDeclarator: {
      exit: declarator => {
        if (declarator.node.id.name !== 'configuredApiUrl') {
          return;
        }
        const { value } = declarator.get('init').evaluate();
        if (!isHttpsUrl(value)) {
          throw new Error(
            `A release needs an HTTPS address in PETALFALL_API_URL, but its value is ${JSON.stringify(
              value,
            )}. See docs/release.md.`,
          );
        }
      },
    },
  },
});

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      // Metro also loads this file without a file name, to compute its cache key.
      test: fileName => fileName === path.join(__dirname, 'index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          {
            path: path.join(__dirname, '.env'),
            allowlist: ['PETALFALL_API_URL'],
            quiet: true,
          },
        ],
        ...(api.env(['development', 'test']) ? [] : [requireHttpsApiUrl]),
      ],
    },
  ],
});
