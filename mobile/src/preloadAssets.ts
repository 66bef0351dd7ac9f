// A phone app's package holds its screens and fonts, so there is nothing to download.
export {};
