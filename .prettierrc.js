module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  printWidth: 110,
  singleQuote: true,
  trailingComma: 'all',
};
