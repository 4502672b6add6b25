// Best match first. States word their lists differently.
const WORDINGS = {
  damaged: [/damage/, /spoil/],
  theft: [/theft/, /stolen/],
  miscount: [/incorrect quantity/, /miscount/, /audit/, /entry error/],
  sample: [/trade sample/, /sample/],
  other: [/^other/],
};

/**
 * Our reasons matched to a licence's own list by wording. A reason with no
 * plain counterpart stays null for an admin to choose: the state reads these.
 */
export function suggestReasonMapping(names: readonly string[]) {
  const match = (wordings: RegExp[]) =>
    wordings
      .flatMap(wording =>
        names.filter(name => wording.test(name.toLowerCase())),
      )
      .at(0) ?? null;
  return {
    damaged: match(WORDINGS.damaged),
    theft: match(WORDINGS.theft),
    miscount: match(WORDINGS.miscount),
    sample: match(WORDINGS.sample),
    other: match(WORDINGS.other),
  };
}
