export { PrinterSearchScreen as default } from '../../../features/printing/printer-search-screen';
