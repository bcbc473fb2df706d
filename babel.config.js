module.exports = {
    presets: ['babel-preset-expo'],
    env: {
        // Jest loads CommonJS only, so `import()` has to become `require()`.
        test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
};
