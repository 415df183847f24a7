const ZONE = 'Hermes caches the time zone for good. Use the offset from the host, with the UTC getters.';
const LOCAL_DATE = [
  'CallExpression > MemberExpression.callee[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes|Seconds)|getTimezoneOffset|to(Date|Time)String|toLocale(Date|Time)String)$/]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
].map((selector) => ({ selector, message: ZONE }));

const MISSING_INTL = ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
  object: 'Intl',
  property,
  message: 'Hermes lacks it, though Node and browsers have it.',
}));

const ZOD_EXTRAS = ['locales', 'compile', 'serialize', 'deserialize', 'toJSONSchema'].map((property) => ({
  object: 'z',
  property,
  message: 'metro.config.js leaves it out of the app.',
}));

const FROM_HOST = 'The engine gets time, offsets and its seed from the host.';

/** React Native's controls, and what src/ui has in their place. */
const RAW_CONTROLS = {
  Text: 'Text',
  Pressable: 'Touchable or Button',
  TouchableOpacity: 'Touchable or Button',
  TouchableHighlight: 'Touchable or Button',
  TouchableWithoutFeedback: 'Touchable or Button',
  Button: 'Button',
  Switch: 'Switch',
  TextInput: 'TextField',
  Modal: 'Sheet or Dialog',
  Alert: 'Dialog',
};

exports.bans = [
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': ['error', ...LOCAL_DATE],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL,
        ...ZOD_EXTRAS,
        { object: 'Alert', message: 'Use Dialog from @/ui.' },
      ],
    },
  },
  {
    files: ['src/engine/**/*.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Date', 'Intl', 'setTimeout', 'setInterval', 'performance', 'crypto'].map((name) => ({
          name,
          message: FROM_HOST,
        })),
      ],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random', message: FROM_HOST }],
    },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: Object.entries(RAW_CONTROLS).map(([raw, ours]) => ({
            name: 'react-native',
            importNames: [raw],
            allowTypeImports: true,
            message: `Use ${ours} from @/ui.`,
          })),
        },
      ],
    },
  },
];
