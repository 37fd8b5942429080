<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/icon_background"
        android:pathData="M18,0 h28 a18,18 0 0 1 18,18 v28 a18,18 0 0 1 -18,18 h-28 a18,18 0 0 1 -18,-18 v-28 a18,18 0 0 1 18,-18 z" />
    <path android:fillColor="#0A0E1A" android:pathData="M36,9 L20,29 h10 l-2,13 l16,-20 H34 z" />
    <path
        android:pathData="M14,48 q18,-6 36,0 M20,55 q12,-4 24,0"
        android:strokeColor="#0A0E1A"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
</vector>
