export const townLabel = (town) => `${town.name} (${town.departmentCode})`;
