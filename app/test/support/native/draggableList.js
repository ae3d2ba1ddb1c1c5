// The draggable list uses InteractionManager, whose first use prints a deprecation warning.
beforeAll(() => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  void require("react-native").InteractionManager;
  warn.mockRestore();
});
