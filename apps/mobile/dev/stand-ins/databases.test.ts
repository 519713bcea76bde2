import initSqlJs from 'sql.js';

import { checkDriver } from '@bahi/core/test/driver-contract';

import { sqlJsDatabases } from './databases';

describe("the browser preview's sql.js", () => {
  checkDriver(() => sqlJsDatabases(initSqlJs()).open('books'), { test, expect });
});
