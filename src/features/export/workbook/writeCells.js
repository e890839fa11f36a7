import { TEXT } from '../../../constants/text';
import { escapeCodes } from './cellValues';
import { COLUMNS } from './columns';
import { MARGINS } from './pageSetup';
import { STYLE_TAGS } from './styles';

const HEADER_HEIGHT = 24;

// The type is always given, so nothing typed can become a formula or a number.
function toCell(value, tag) {
  return typeof value === 'string' && value !== ''
    ? { t: 's', v: escapeCodes(value), z: tag }
    : { t: 'n', v: value, z: tag };
}

const toCells = (values, tags) =>
  COLUMNS.map(({ look }, index) => toCell(values[index], tags[look]));

/** A sheet in xlsx's dense form, with its header row. */
export function startSheet() {
  const headings = COLUMNS.map(column => column.heading);
  return Object.assign([toCells(headings, STYLE_TAGS.heading)], {
    '!rows': [{ hpt: HEADER_HEIGHT }],
    '!cols': COLUMNS.map(({ width }) => ({ width })),
    '!margins': { ...MARGINS },
  });
}

export function addRow(sheet, { values, height, isShort, isContinued }) {
  const firstRowTags = isShort ? STYLE_TAGS.short : STYLE_TAGS.tall;
  sheet.push(
    toCells(values, isContinued ? STYLE_TAGS.continued : firstRowTags),
  );
  sheet['!rows'].push({ hpt: height });
}

/** The one call into xlsx. It gives an uncompressed workbook with no styles. */
export function writeCells(sheet) {
  // Loaded on first use, to keep it out of the app's launch.
  const xlsx = require('xlsx/dist/xlsx.mini.min.js');
  const name = TEXT.workbook.sheet;
  const ref = `A1:${xlsx.utils.encode_col(COLUMNS.length - 1)}${sheet.length}`;
  const printTitles = {
    Name: '_xlnm.Print_Titles',
    Sheet: 0,
    Ref: `${name}!$1:$1`,
  };
  return xlsx.write(
    {
      SheetNames: [name],
      Sheets: {
        [name]: Object.assign(sheet, { '!ref': ref, '!autofilter': { ref } }),
      },
      Workbook: { Names: [printTitles] },
    },
    // Apple's viewers have shown strings blank unless they are shared.
    { bookType: 'xlsx', bookSST: true, type: 'buffer' },
  );
}
