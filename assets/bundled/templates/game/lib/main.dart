import 'package:flutter/material.dart';

void main() {
  runApp(const MainApp());
}

class MainApp extends StatelessWidget {
  const MainApp({super.key});

  @override
  Widget build(BuildContext context) {
    return MaterialApp(
      title: '{{projectName}}',
      debugShowCheckedModeBanner: false,
      theme: ThemeData(colorSchemeSeed: Colors.teal),
      home: const GamePage(),
    );
  }
}

typedef CardFace = ({String name, IconData icon, Color color});

// Each face is on two cards. Add two more
// faces for another row, then start a new game.
const List<CardFace> cardFaces = [
  (name: 'Heart', icon: Icons.favorite, color: Colors.pink),
  (name: 'Star', icon: Icons.star, color: Colors.orange),
  (name: 'Leaf', icon: Icons.eco, color: Colors.green),
  (name: 'Anchor', icon: Icons.anchor, color: Colors.blue),
  (name: 'Paw', icon: Icons.pets, color: Colors.brown),
  (name: 'Note', icon: Icons.music_note, color: Colors.deepPurple),
];

/// The rules: turn two cards over. A pair stays
/// face up; other cards turn back on the next tap.
class PairsGame {
  PairsGame(this.cards);

  PairsGame.shuffled() : this([...cardFaces, ...cardFaces]..shuffle());

  final List<CardFace> cards;
  final Set<int> _matchedIndexes = {};
  final List<int> _selectedIndexes = [];
  int moveCount = 0;

  bool get isWon => _matchedIndexes.length == cards.length;

  bool isFaceUp(int index) {
    return _matchedIndexes.contains(index) || _selectedIndexes.contains(index);
  }

  void flipCard(int index) {
    if (_selectedIndexes.length == 2) _selectedIndexes.clear();
    if (isFaceUp(index)) return;

    _selectedIndexes.add(index);
    if (_selectedIndexes.length < 2) return;

    moveCount++;
    if (cards[_selectedIndexes.first] == cards[index]) {
      _matchedIndexes.addAll(_selectedIndexes);
    }
  }
}

class GamePage extends StatefulWidget {
  const GamePage({super.key});

  @override
  State<GamePage> createState() => _GamePageState();
}

class _GamePageState extends State<GamePage> {
  static const _columnCount = 4;

  PairsGame _game = PairsGame.shuffled();

  void _startNewGame() {
    setState(() => _game = PairsGame.shuffled());
  }

  @override
  Widget build(BuildContext context) {
    final rowCount = (_game.cards.length / _columnCount).ceil();
    final status = _game.isWon
        ? 'You won in ${_game.moveCount} moves!'
        : 'Moves: ${_game.moveCount}';

    return Scaffold(
      appBar: AppBar(
        title: const Text('Find the pairs'),
        actions: [
          IconButton(
            onPressed: _startNewGame,
            tooltip: 'New game',
            icon: const Icon(Icons.refresh),
          ),
        ],
      ),
      body: SafeArea(
        minimum: const EdgeInsets.all(12),
        child: Column(
          spacing: 8,
          children: [
            Text(status, style: Theme.of(context).textTheme.titleMedium),
            for (var row = 0; row < rowCount; row++)
              Expanded(child: _buildRow(row)),
          ],
        ),
      ),
    );
  }

  Widget _buildRow(int row) {
    return Row(
      spacing: 8,
      crossAxisAlignment: CrossAxisAlignment.stretch,
      children: [
        for (var column = 0; column < _columnCount; column++)
          Expanded(child: _buildCard(row * _columnCount + column)),
      ],
    );
  }

  Widget _buildCard(int index) {
    if (index >= _game.cards.length) return const SizedBox();

    return GameCard(
      face: _game.cards[index],
      isFaceUp: _game.isFaceUp(index),
      onTap: () => setState(() => _game.flipCard(index)),
    );
  }
}

class GameCard extends StatelessWidget {
  const GameCard({
    super.key,
    required this.face,
    required this.isFaceUp,
    required this.onTap,
  });

  final CardFace face;
  final bool isFaceUp;
  final VoidCallback onTap;

  @override
  Widget build(BuildContext context) {
    final colors = Theme.of(context).colorScheme;

    return GestureDetector(
      onTap: onTap,
      child: AnimatedContainer(
        duration: const Duration(milliseconds: 200),
        decoration: BoxDecoration(
          color: isFaceUp ? face.color.withAlpha(40) : colors.primary,
          borderRadius: BorderRadius.circular(16),
        ),
        child: Icon(
          isFaceUp ? face.icon : Icons.question_mark,
          color: isFaceUp ? face.color : colors.inversePrimary,
          semanticLabel: isFaceUp ? face.name : 'Hidden card',
          size: 32,
        ),
      ),
    );
  }
}
