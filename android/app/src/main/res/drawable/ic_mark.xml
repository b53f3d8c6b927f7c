<?xml version="1.0" encoding="utf-8"?>
<!-- The mark in branding/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M18,8 V6 a2,2 0,0 0,-2 -2 H4 a2,2 0,0 0,-2 2 v7 a2,2 0,0 0,2 2 h8 M10,19 v-4 M7,19 h5 M18,12 h2 a2,2 0,0 1,2 2 v6 a2,2 0,0 1,-2 2 h-2 a2,2 0,0 1,-2 -2 v-6 a2,2 0,0 1,2 -2 z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
