import type { Marker } from '../model/marker';
import { normalizeSearchText } from '../model/search';
import type { Shape } from '../model/shape';

export type Feature = Shape | Marker;

/** Features are immutable, so each is normalised once however many searches follow. */
const searchTexts = new WeakMap<Feature, string>();

function getSearchText(feature: Feature): string {
  let text = searchTexts.get(feature);
  if (text === undefined) {
    const name = 'title' in feature ? feature.title : feature.name;
    text = `${normalizeSearchText(name)} ${normalizeSearchText(feature.note)}`;
    searchTexts.set(feature, text);
  }
  return text;
}

/** Returns the features whose name or note contains `query`, ignoring case and accents. */
export function searchFeatures(features: Feature[], query: string): Feature[] {
  const searchText = normalizeSearchText(query);
  return searchText === ''
    ? features
    : features.filter((feature) => getSearchText(feature).includes(searchText));
}
