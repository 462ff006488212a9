export const Accuracy = { High: 4 };

export const requestForegroundPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getCurrentPositionAsync = jest.fn(async () => ({
  coords: { latitude: 51.5, longitude: -0.12 },
}));
