import ar from 'cldr-localenames-full/main/ar/territories.json';
import de from 'cldr-localenames-full/main/de/territories.json';
import en from 'cldr-localenames-full/main/en/territories.json';
import es from 'cldr-localenames-full/main/es/territories.json';
import fr from 'cldr-localenames-full/main/fr/territories.json';
import hi from 'cldr-localenames-full/main/hi/territories.json';
import it from 'cldr-localenames-full/main/it/territories.json';
import ja from 'cldr-localenames-full/main/ja/territories.json';
import ko from 'cldr-localenames-full/main/ko/territories.json';
import pt from 'cldr-localenames-full/main/pt/territories.json';
import ru from 'cldr-localenames-full/main/ru/territories.json';
import tr from 'cldr-localenames-full/main/tr/territories.json';
import zh from 'cldr-localenames-full/main/zh/territories.json';

const CLDR_FILES = { ar, de, en, es, fr, hi, it, ja, ko, pt, ru, tr, zh };
const KEY_SUFFIXES = ['', '-alt-short', '-alt-variant'];

/** Returns a country's Unicode CLDR names in `language`, starting with the standard one. */
export function listCountryNames(countryCode, language) {
  const { territories } = CLDR_FILES[language].main[language].localeDisplayNames;
  return KEY_SUFFIXES.map(suffix => territories[`${countryCode}${suffix}`]).filter(Boolean);
}
