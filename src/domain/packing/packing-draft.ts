import { getItemKey } from './packing-form';
import type { SuggestedItem } from './packing-rules';
import { listUniqueBy } from '../arrays';

export interface DraftItem extends SuggestedItem {
  /** A suggestion's key derives from its original text, and an added item's is a generated id. */
  key: string;
}

/** The user's changes, kept apart from the suggestions so that new suggestions cannot overwrite them. */
interface DraftEdits {
  addedItems: DraftItem[];
  renamedTexts: ReadonlyMap<string, string>;
  removedKeys: string[];
}

type DraftAction =
  { type: 'add' | 'rename'; key: string; text: string } | { type: 'remove'; item: DraftItem };

export const NO_EDITS: DraftEdits = { addedItems: [], renamedTexts: new Map(), removedKeys: [] };

export function reduceDraftEdits(edits: DraftEdits, action: DraftAction): DraftEdits {
  switch (action.type) {
    case 'add':
      return { ...edits, addedItems: [...edits.addedItems, { key: action.key, text: action.text }] };
    case 'rename':
      return { ...edits, renamedTexts: new Map(edits.renamedTexts).set(action.key, action.text) };
    case 'remove':
      // The second key also removes a suggestion that the item hid as its duplicate.
      return { ...edits, removedKeys: [...edits.removedKeys, action.item.key, getItemKey(action.item.text)] };
  }
}

/** No text appears twice. A template's item keeps its position, and takes the reason of a rule that repeats it. */
export function listDraftItems(suggestions: SuggestedItem[], edits: DraftEdits): DraftItem[] {
  const suggestionsByKey = new Map(suggestions.map((item) => [getItemKey(item.text), item]));
  const suggestedItems = Array.from(suggestionsByKey, ([key, item]) => ({ ...item, key }));
  const items = [...suggestedItems, ...edits.addedItems]
    .filter(({ key }) => !edits.removedKeys.includes(key))
    .map((item) => ({ ...item, text: edits.renamedTexts.get(item.key) ?? item.text }));
  return listUniqueBy(items, ({ text }) => getItemKey(text));
}
