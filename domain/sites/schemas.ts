import {number, object, type NumberSchema} from 'yup';

function createDegreesSchema(label: string, limitDeg: number): NumberSchema<number> {
  const message = `Enter a ${label} between −${limitDeg} and ${limitDeg}.`;
  return number().typeError(message).required(message).min(-limitDeg, message).max(limitDeg, message);
}

export const coordinatesSchema = object({
  lat: createDegreesSchema('latitude', 90),
  lng: createDegreesSchema('longitude', 180),
});
