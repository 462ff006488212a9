// Phones need none.
export {};
