<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:fillColor="#0A0E1A" android:pathData="M36,9 L20,29 h10 l-2,13 l16,-20 H34 z" />
        <path
            android:pathData="M14,48 q18,-6 36,0 M20,55 q12,-4 24,0"
            android:strokeColor="#0A0E1A"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
    </group>
</vector>
