export const photoFileName = (id: string) => `${id}.jpg`;
