// Hermes implements only these parts of Intl, so tests must not find Node's others.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const memberName of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(memberName)) delete Intl[memberName];
}
