const {projects} = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'node'),
  displayName: 'datasets',
  rootDir: '../..',
  testRegex: '/test/datasets/.*\\.test\\.tsx?$',
  testTimeout: 300000,
};
