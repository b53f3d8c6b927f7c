<?xml version="1.0" encoding="utf-8"?>
<!-- The insets keep the mark inside every launcher's mask, and centre its drawn area. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/ic_mark"
    android:insetLeft="29%"
    android:insetTop="27.5%"
    android:insetRight="29%"
    android:insetBottom="30.5%" />
