import { TEXT } from '../../constants/text';
import { LIMIT_MB } from './archive/format';

/** The `title` and `detail` for a refusal, or `otherwise` for any other error. */
export const describeRefusal = (error, otherwise) =>
  TEXT.backup.refusals(LIMIT_MB)[error.reason] ?? otherwise;
