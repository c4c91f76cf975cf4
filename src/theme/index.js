export * from './color';
export * from './fruitColors';
export * from './palettes';
export * from './ThemeProvider';
export * from './tokens';
