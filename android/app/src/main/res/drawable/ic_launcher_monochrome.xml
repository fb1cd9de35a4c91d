<!-- The silhouette of assets/icon.svg, for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group>
    <clip-path android:pathData="M0,0h36.5v108h-36.5zM71.5,0h36.5v108h-36.5z" />
    <group
      android:pivotX="54"
      android:pivotY="54"
      android:rotation="-12"
      android:translateX="-11"
      android:translateY="-1">
      <path
        android:fillColor="#FFFFFF"
        android:pathData="M45.5,37h17a4.5,4.5 0 0 1 4.5,4.5v26a4.5,4.5 0 0 1 -4.5,4.5h-17a4.5,4.5 0 0 1 -4.5,-4.5v-26a4.5,4.5 0 0 1 4.5,-4.5z" />
    </group>
    <group
      android:pivotX="54"
      android:pivotY="54"
      android:rotation="12"
      android:translateX="11"
      android:translateY="-1">
      <path
        android:fillColor="#FFFFFF"
        android:pathData="M45.5,37h17a4.5,4.5 0 0 1 4.5,4.5v26a4.5,4.5 0 0 1 -4.5,4.5h-17a4.5,4.5 0 0 1 -4.5,-4.5v-26a4.5,4.5 0 0 1 4.5,-4.5z" />
    </group>
  </group>
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M44,33h20a5,5 0 0 1 5,5v32a5,5 0 0 1 -5,5h-20a5,5 0 0 1 -5,-5v-32a5,5 0 0 1 5,-5zM54,39.5a5.25,5.25 0 0 1 0,10.5a5.25,5.25 0 0 1 0,-10.5zM44.5,60.5c0,-5.2 4.2,-8.5 9.5,-8.5s9.5,3.3 9.5,8.5a1.5,1.5 0 0 1 -1.5,1.5h-16a1.5,1.5 0 0 1 -1.5,-1.5zM48.75,66h10.5a1.75,1.75 0 0 1 0,3.5h-10.5a1.75,1.75 0 0 1 0,-3.5z" />
</vector>
