import { queryRegions } from '../../catalog/queries/queryRegions';
import { loadDatabaseUrl } from '../../config';
import { runStartup } from '../../runStartup';
import { runWithCatalog } from '../runWithCatalog';

await runStartup(async () => {
  const regions = await runWithCatalog(loadDatabaseUrl(), queryRegions);
  if (regions.length === 0)
    console.log('The catalog has no regions. Add one with npm run import:osm -- FILE');

  for (const { name, placeCount, streetCount } of regions) {
    console.log(`Region ${name}: places ${placeCount}, streets ${streetCount ?? 'not counted'}`);
  }
});
