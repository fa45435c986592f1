// Runs before anything else. Hermes lacks Intl.PluralRules.
import "intl-pluralrules";
import "../api/deviceNetwork";
