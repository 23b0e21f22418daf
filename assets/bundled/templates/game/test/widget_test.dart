import 'package:flutter_test/flutter_test.dart';
import 'package:{{projectName}}/main.dart';

// Run these with `flutter test` in the terminal.
void main() {
  test('matching the last pair wins the game', () {
    final game = PairsGame([cardFaces.first, cardFaces.first]);

    game.flipCard(0);
    game.flipCard(1);

    expect(game.isWon, isTrue);
  });

  testWidgets('flipping two cards counts one move', (tester) async {
    await tester.pumpWidget(const MainApp());

    await tester.tap(find.byType(GameCard).at(0));
    await tester.tap(find.byType(GameCard).at(1));
    await tester.pump();

    expect(find.text('Moves: 1'), findsOneWidget);
  });
}
