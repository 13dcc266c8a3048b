export interface PrintService {
  print(html: string): Promise<void>;
  /** Absent in browsers, whose print dialog saves a PDF itself. */
  sharePdf?(html: string): Promise<void>;
}
