import * as exporting from '~/global/export/exportCategory';

import { createSessionThunk } from '../createSessionThunk';

export const exportCategory = createSessionThunk(exporting.exportCategory);
