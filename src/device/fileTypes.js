export const FILE_TYPES = {
  workbook: {
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};
