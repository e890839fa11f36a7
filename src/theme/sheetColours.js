/** The workbook's colours: greys, for any printer. */
export const SHEET_COLOURS = {
  ink: '#000000',
  repeated: '#6B6B6B',
  heading: '#E7E7E7',
  border: '#A6A6A6',
};
