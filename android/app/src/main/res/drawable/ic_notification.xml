<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="-5" android:translateY="-5">
        <path android:fillColor="#FFFFFF" android:pathData="M36,9 L20,29 h10 l-2,13 l16,-20 H34 z" />
        <path
            android:pathData="M14,48 q18,-6 36,0 M20,55 q12,-4 24,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
