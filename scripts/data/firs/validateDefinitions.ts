import type { FirDefinition } from './firDefinition';
import type { Countries } from './loadCountries';

export function validateDefinitions(definitions: FirDefinition[], knownCountries: Countries): void {
  for (const definition of definitions) {
    const { id, countries = [], partialCountries = [], upperFirId } = definition;
    const otherDefinitions = definitions.filter((other) => other !== definition);

    if (otherDefinitions.some((other) => other.id === id)) throw new Error(`FIR ${id} is defined twice`);
    if (upperFirId && !otherDefinitions.some((other) => other.id === upperFirId)) {
      throw new Error(`FIR ${id} has the unknown upperFirId ${upperFirId}`);
    }

    const unknownCountry = [...countries, ...partialCountries].find((name) => !knownCountries.has(name));
    if (unknownCountry) throw new Error(`FIR ${id} lists the unknown country "${unknownCountry}"`);

    for (const country of countries) {
      const duplicate = otherDefinitions.find((other) => other.countries?.includes(country));
      if (duplicate) throw new Error(`FIRs ${id} and ${duplicate.id} both list "${country}" in countries`);
    }
  }
}
