import 'package:flutter_test/flutter_test.dart';
import 'package:{{projectName}}/main.dart';

// Run this with `flutter test` in the terminal.
void main() {
  testWidgets('shows the greeting', (tester) async {
    await tester.pumpWidget(const MainApp());

    expect(find.text('Hello, world!'), findsOneWidget);
  });
}
