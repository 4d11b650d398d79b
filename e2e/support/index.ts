export { expect } from '@playwright/test';
export * from './fixtures';
export * from './preview';
export * from './touch';
