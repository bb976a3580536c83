const quick = require('./jest.config');

const slow = { testMatch: ['**/*.slow.test.*'], testPathIgnorePatterns: [] };

module.exports = { ...quick, projects: quick.projects.map((project) => ({ ...project, ...slow })) };
