import { useCascaderAreaData as getRegionTree } from '@vant/area-data';

let provinces: ReturnType<typeof getRegionTree> | undefined;

/** The names one level below `path`: provinces for [], cities for [province], districts for [province, city]. */
export function listSubregions(path: readonly string[]): string[] {
  provinces ??= getRegionTree();
  let regions = provinces;
  for (const name of path) {
    regions = regions.find(region => region.text === name)?.children ?? [];
  }
  return regions.map(region => region.text);
}
