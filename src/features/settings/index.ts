export { SettingsScreen } from './settings-screen';
export { TemplatesScreen } from './templates-screen';
