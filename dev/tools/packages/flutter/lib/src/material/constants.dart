import '../../widgets.dart';

/// The Material Design colors.
abstract final class Colors {
  static const black = Color(0xFF000000);
  static const blue = Color(0xFF2196F3);
  static const brown = Color(0xFF795548);
  static const deepPurple = Color(0xFF673AB7);
  static const green = Color(0xFF4CAF50);
  static const orange = Color(0xFFFF9800);
  static const pink = Color(0xFFE91E63);
  static const red = Color(0xFFF44336);
  static const teal = Color(0xFF009688);
  static const white = Color(0xFFFFFFFF);
}

/// The Material Design icons.
abstract final class Icons {
  static const add = IconData('add');
  static const anchor = IconData('anchor');
  static const check = IconData('check');
  static const eco = IconData('eco');
  static const favorite = IconData('favorite');
  static const music_note = IconData('music_note');
  static const pets = IconData('pets');
  static const question_mark = IconData('question_mark');
  static const refresh = IconData('refresh');
  static const remove = IconData('remove');
  static const star = IconData('star');
}
