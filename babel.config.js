module.exports = {
    presets: ['babel-preset-expo'],
    env: {
        test: {
            // The profile that Metro selects for Hermes. jest-expo's default also compiles classes and async functions.
            presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
            // Jest loads CommonJS only, so `import()` has to become `require()`.
            plugins: ['@babel/plugin-transform-dynamic-import'],
        },
    },
};
