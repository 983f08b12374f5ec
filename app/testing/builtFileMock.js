// Stands for each file that Metro's config builds. The browser tests run the real ones.
export default 'built by Metro';
