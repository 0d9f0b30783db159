<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="1"
    android:background="@drawable/fallback_key_background"
    android:gravity="center"
    android:maxLines="1"
    android:textColor="@color/key_text"
    android:textSize="18dp" />
