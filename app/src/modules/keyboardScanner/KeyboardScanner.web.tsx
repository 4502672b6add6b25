import { useEffect, useEffectEvent } from 'react';

import { type Keystroke, scannedTail } from '@dispensary/domain';

import type { ScanListener } from './types';

const FORGET_KEYS_MS = 2000;
// Scanners set to end with CR LF press Enter twice.
const SECOND_SUFFIX_MS = 50;
const MODIFIERS = new Set(['Shift', 'CapsLock', 'Control', 'Alt', 'AltGraph']);
const GS1_SEPARATOR = '\u001d';

interface FieldKeystroke extends Keystroke {
  field?: HTMLInputElement;
  valueBefore: string;
}

function characterOf({ key, ctrlKey, altKey, metaKey, repeat }: KeyboardEvent) {
  if (ctrlKey && key === ']') return GS1_SEPARATOR;
  const isShortcut = metaKey || (ctrlKey && !altKey);
  return key?.length === 1 && !isShortcut && !repeat ? key : undefined;
}

function swallow(event: KeyboardEvent) {
  event.preventDefault();
  event.stopPropagation();
}

/** Takes a scan's characters back out of the fields that they went into. */
function takeBack(keys: FieldKeystroke[]) {
  const restored = new Set<HTMLInputElement>();
  for (const { field, valueBefore } of keys) {
    if (!field || restored.has(field)) continue;
    restored.add(field);
    // React overrides the element's own setter and would miss the change.
    Reflect.set(HTMLInputElement.prototype, 'value', valueBefore, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
  }
}

/** Hears Bluetooth and USB scanners while mounted, wherever the focus is. */
export function KeyboardScanner({ onScan, isKnown }: ScanListener) {
  const finish = useEffectEvent(
    (event: KeyboardEvent, keys: FieldKeystroke[]) => {
      const outsideFields = keys.length > 3 && keys.every(key => !key.field);
      const code =
        scannedTail(keys, event.timeStamp, isKnown) ??
        (outsideFields ? keys.map(key => key.character).join('') : undefined);
      if (!code) return;
      swallow(event);
      takeBack(keys.slice(-code.length));
      onScan(code);
      return code;
    },
  );

  useEffect(() => {
    let keys: FieldKeystroke[] = [];
    let scannedAt = -Infinity;

    function onKeyDown(event: KeyboardEvent) {
      if (MODIFIERS.has(event.key)) return;
      const at = event.timeStamp;
      if (at - (keys.at(-1)?.at ?? at) > FORGET_KEYS_MS) keys = [];
      const field =
        event.target instanceof HTMLInputElement ? event.target : undefined;
      const character = characterOf(event);
      if (character) {
        // A space inside a code must not press the focused button.
        if (character === ' ' && !field) {
          if (keys.length === 0) return;
          swallow(event);
        }
        keys.push({ character, at, field, valueBefore: field?.value ?? '' });
        return;
      }
      if (event.key === 'Enter' || event.key === 'Tab') {
        if (keys.length === 0 && at - scannedAt < SECOND_SUFFIX_MS)
          swallow(event);
        else if (finish(event, keys)) scannedAt = at;
      }
      keys = [];
    }

    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  }, []);

  return null;
}
