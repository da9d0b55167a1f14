/** The default browser build replaces the global Promise with a slower polyfill. This one does not. */
declare module 'exceljs/dist/exceljs.bare.min.js' {
  import ExcelJS from 'exceljs';

  export default ExcelJS;
}
