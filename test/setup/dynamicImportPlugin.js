/** Makes Babel's CommonJS transform rewrite `import()`, which Jest cannot run natively. */
module.exports = () => ({
  pre(file) {
    file.set('@babel/plugin-proposal-dynamic-import', '7.0.0');
  },
});
