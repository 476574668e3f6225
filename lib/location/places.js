/** A place is a town (`name`, `departmentCode`, `lat`, `lng`), or this, which stands for wherever the device is. */
export const HERE = { here: true };

export const placeOfTown = ({ name, departmentCode, lat, lng }) => ({ name, departmentCode, lat, lng });

export const placeName = (place, t) => (place.here ? t('discovery.position.aroundMe') : place.name);
