import { PbfReader } from 'pbf';
import { PbfFormatError } from './PbfFormatError';

const HEADER_FIELDS = { requiredFeature: 4, optionalFeature: 5 };
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

/** Refuses the variants of the format that would decode to wrong data, such as history files. */
export function assertSupportedHeader(headerBlock: Buffer): void {
  const reader = new PbfReader(headerBlock);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field !== HEADER_FIELDS.requiredFeature && field !== HEADER_FIELDS.optionalFeature) continue;

    const feature = new TextDecoder().decode(reader.readBytes());
    // LocationsOnWays is declared as optional, but such a file omits the nodes of its ways.
    const isRequired = field === HEADER_FIELDS.requiredFeature || feature === 'LocationsOnWays';
    if (isRequired && !SUPPORTED_FEATURES.includes(feature)) {
      throw new PbfFormatError(`the file requires the unsupported feature ${JSON.stringify(feature)}`);
    }
  }
}
