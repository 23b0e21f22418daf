import { createWidget } from './__fixtures__/createWidget';
import { correctWidgetLines } from './correctWidgetLines';

test.each([
  ['keeps a line that names the class', '\nrunApp(MainApp());\nMainApp();', 2],
  ['moves to a call that an edit shifted', '\r\n\r\n\r\nrunApp(const MainApp());', 4],
  ["skips the constructor's declaration", 'const MainApp({super.key});\n\n\n\nrunApp(MainApp());', 5],
  ['skips a longer class name', 'MyMainApp();\n\n\n\nrunApp(MainApp.create());', 5],
  ['keeps the line when the file has no call', '\n\n', 2],
  ['keeps the line when the file is missing', null, 2],
])('%s', async (_name, source, expectedLineNumber) => {
  const [widget] = await correctWidgetLines([createWidget(2, null, 'MainApp')], () =>
    Promise.resolve(source),
  );

  expect(widget?.location.lineNumber).toBe(expectedLineNumber);
});
