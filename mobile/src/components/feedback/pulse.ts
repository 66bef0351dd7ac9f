export const PULSE = { minOpacity: 0.4, maxOpacity: 0.9, fadeDurationMs: 800 };
