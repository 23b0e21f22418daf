import 'package:flutter/material.dart';

// Every Flutter app starts here.
void main() {
  runApp(const MainApp());
}

/// The root widget: sets the theme.
class MainApp extends StatelessWidget {
  const MainApp({super.key});

  @override
  Widget build(BuildContext context) {
    return MaterialApp(
      title: '{{projectName}}',
      debugShowCheckedModeBanner: false,
      // Try Colors.teal here, then save.
      theme: ThemeData(colorSchemeSeed: Colors.deepPurple),
      home: const HomePage(),
    );
  }
}

/// A screen whose content can change.
class HomePage extends StatefulWidget {
  const HomePage({super.key});

  @override
  State<HomePage> createState() => _HomePageState();
}

class _HomePageState extends State<HomePage> {
  // A hot reload keeps this value.
  // A restart sets it back to 0.
  int _count = 0;

  void _incrementCount() {
    // setState makes Flutter run build again.
    setState(() => _count++);
  }

  @override
  Widget build(BuildContext context) {
    final theme = Theme.of(context);

    return Scaffold(
      appBar: AppBar(
        backgroundColor: theme.colorScheme.inversePrimary,
        title: const Text('{{projectName}}'),
      ),
      body: Center(
        child: Column(
          mainAxisSize: MainAxisSize.min,
          children: [
            // Change this text, then save.
            const Text('Times you tapped the button'),
            Text('$_count', style: theme.textTheme.displaySmall),
          ],
        ),
      ),
      floatingActionButton: FloatingActionButton(
        onPressed: _incrementCount,
        tooltip: 'Increment',
        child: const Icon(Icons.add),
      ),
    );
  }
}
