import * as z from 'zod/mini';
import { parseDecimal } from '../../store/model/numbers';

/** Text that is not a number becomes NaN, which the store's range rules report. */
export const numberTextSchema = z.pipe(z.string(), z.transform(parseDecimal));
