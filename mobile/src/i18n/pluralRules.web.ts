// Browsers implement Intl.PluralRules, so the web bundle omits the polyfill.
export {};
