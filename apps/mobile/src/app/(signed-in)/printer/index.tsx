export { PrinterSettingsScreen as default } from '../../../features/printing/printer-settings-screen';
