export { default as AuthLayout } from './AuthLayout';
export { default as ConsolePage } from './ConsolePage';
export { default as ConsoleShell } from './ConsoleShell';
export { default as HillFooter } from './HillFooter';
export type { NavigationItem } from './navigationItem';
export { default as PageTabs } from './PageTabs';
export { default as Screen } from './Screen';
